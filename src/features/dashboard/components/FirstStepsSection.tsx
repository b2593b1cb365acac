import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup, Section } from '../../../shared/components';
import { useRowCount } from '../../../shared/hooks';
import { useFirstSteps } from '../hooks/useFirstSteps';

/** The steps end with the first project, so an established company does not load their tables. */
export function FirstStepsSection() {
  return useRowCount('projects') === 0 ? <FirstStepList /> : null;
}

function FirstStepList() {
  const { t } = useTranslation();
  const steps = useFirstSteps();
  return (
    <Section
      title={t('dashboard.firstSteps.title', {
        done: steps.filter(step => step.isDone).length,
        total: steps.length,
      })}
    >
      <RowGroup>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`dashboard.firstSteps.${name}.title`)}
            subtitle={isDone ? null : t(`dashboard.firstSteps.${name}.hint`)}
            trailing={
              isDone && (
                <Badge tone="success" label={t('dashboard.firstSteps.done')} />
              )
            }
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
