import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Obligatorio',
  summary: 'Revisa los campos marcados.',
  invalid: 'Revisa este valor',
  integer: 'Escribe un número entero',
  tooLong: 'Usa como máximo {{limit}} caracteres',
  tooShort: 'Usa al menos {{limit}} caracteres',
  tooLarge: 'Escribe {{limit}} o menos',
  tooSmall: 'Escribe {{limit}} o más',
  tooManyItems: 'Añade como máximo {{limit}}',
  tooFewItems: 'Añade al menos {{limit}}',
  number: 'Escribe un número',
  positive: 'Escribe un número mayor que 0',
  decimalPlaces: 'Usa como máximo {{limit}} decimales',
  overflow: 'El número es demasiado grande',
  email: 'Escribe un correo como nombre@example.com',
  phone: 'Escribe un número de teléfono',
  date: 'Elige una fecha',
};
