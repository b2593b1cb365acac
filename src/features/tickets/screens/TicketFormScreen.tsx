import { useTranslation } from 'react-i18next';
import { canBeTicketAssignee } from '../../../domain/tickets';
import {
  Avatar,
  Card,
  CustomerField,
  FormScreen,
  ListRow,
  NamedRecordField,
  RowGroup,
  SegmentField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { PhotosField } from '../../photos';
import { useTicketForm } from '../hooks/useTicketForm';

export function TicketFormScreen({ route }: ScreenProps<'TicketForm'>) {
  const { t } = useTranslation();
  const { form, givenCustomer, ...editor } = useTicketForm(route.params);
  const { control } = form;
  const priorityOptions = useEnumOptions('TicketPriority');
  const title = t(route.params?.ticketId ? 'tickets.edit' : 'tickets.add');
  if (editor.isMissing) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <FormScreen title={title} form={form} onSubmit={editor.saveTicket}>
      {givenCustomer && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={givenCustomer.name} />}
            title={givenCustomer.name}
            subtitle={givenCustomer.site_address}
          />
        </RowGroup>
      )}
      <Card>
        {!givenCustomer && (
          <CustomerField
            control={control}
            name="customer_id"
            onPick={editor.resetProject}
          />
        )}
        {editor.canChooseProject && (
          <NamedRecordField
            control={control}
            name="project_id"
            table="projects"
            filter={editor.isCustomerProject}
            isOptional
            label={t('fields.project_id')}
          />
        )}
        <TextField
          control={control}
          name="subject"
          label={t('fields.subject')}
        />
        <TextField
          control={control}
          name="description"
          multiline
          isOptional
          label={t('fields.description')}
          hint={t('tickets.descriptionHint')}
        />
        <PhotosField
          control={control}
          name="photoUris"
          isOptional
          label={t('photos.title')}
        />
      </Card>
      <Card>
        <SegmentField
          control={control}
          name="priority"
          options={priorityOptions}
          label={t('fields.priority')}
        />
        <NamedRecordField
          control={control}
          name="assignee_id"
          table="users"
          filter={canBeTicketAssignee}
          isOptional
          label={t('fields.assignee_id')}
          placeholder={t('tickets.unassigned')}
        />
      </Card>
    </FormScreen>
  );
}
