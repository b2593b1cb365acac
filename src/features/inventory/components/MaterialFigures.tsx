import { useTranslation } from 'react-i18next';
import type { ProjectMaterial } from '../../../types';
import { QuantityFigures } from './QuantityFigures';

interface MaterialFiguresProps {
  material: ProjectMaterial;
}

export function MaterialFigures({ material }: MaterialFiguresProps) {
  const { t } = useTranslation();
  return (
    <QuantityFigures
      figures={[
        {
          label: t('inventory.figures.allocated'),
          qty: material.allocated_qty,
        },
        { label: t('inventory.figures.issued'), qty: material.issued_qty },
        { label: t('inventory.figures.used'), qty: material.used_qty },
      ]}
    />
  );
}
