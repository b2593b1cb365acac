import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { describeIssue } from '../utils/validationMessages';

/** Values while they are being typed: in the API's format, with null for a blank field. */
export type FormDraft<Values> = {
  [Field in keyof Values]-?: Values[Field] extends readonly (infer Item)[]
    ? (Item extends object ? FormDraft<Item> : Item)[]
    : Exclude<Values[Field], undefined> | null;
};

export type AppForm<Values extends FieldValues> = UseFormReturn<
  FormDraft<Values>,
  unknown,
  Values
>;

/** A form that validates on blur and on submit against schema, usually picked from a generated row schema. */
export function useAppForm<Values extends FieldValues>(
  schema: ZodType<Values, FieldValues>,
  defaultValues: NoInfer<FormDraft<Values>>,
): AppForm<Values> {
  const { t } = useTranslation();
  const resolver = zodResolver(schema, {
    error: issue => describeIssue(issue, t),
  });
  return useForm({
    mode: 'onTouched',
    defaultValues: defaultValues as DefaultValues<FormDraft<Values>>,
    resolver: resolver as unknown as Resolver<
      FormDraft<Values>,
      unknown,
      Values
    >,
  });
}
