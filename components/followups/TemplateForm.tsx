import {
  DomainError,
  findTemplateError,
  getMaxTemplateLength,
  isDefaultTemplate,
  PLACEHOLDERS,
  templateSchema,
  type Channel,
  type Placeholder,
  type Template,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useCommands } from '@/db/commands';
import { useFollowupSteps } from '@/db/followup';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeError } from '@/locales/describe-error';
import { requestConfirmation } from '@/store/confirmation';

import { TemplatePreview } from './TemplatePreview';

type TemplateFields = Pick<Template, 'name' | 'body'>;

function createSchema(channel: Channel): z.ZodType<TemplateFields, TemplateFields> {
  return templateSchema.pick({ name: true }).extend({
    body: templateSchema.shape.body.superRefine((body, context) => {
      const error = findTemplateError(body, channel);
      if (error) context.addIssue({ code: 'custom', message: describeError(error) });
    }),
  });
}

interface TemplateFormProps {
  template: Pick<Template, 'id' | 'channel'> & TemplateFields;
  isNew?: boolean;
}

export function TemplateForm({ template, isNew }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const { submitCommand } = useCommands();
  const submitEdit = useSubmitEdit();
  const { id, channel, name } = template;
  const isInUse = useFollowupSteps().data?.some(({ templateId }) => templateId === id);
  const [selection, setSelection] = useState<{ start: number; end: number } | null>(null);

  const form = useSchemaForm({
    schema: createSchema(channel),
    defaultValues: { name, body: template.body },
    async onSubmit(fields) {
      const label = { title: t('templates.outboxTitle'), subtitle: fields.name };
      await submitEdit(
        'saveTemplate',
        { template: { ...fields, id, channel } },
        { ...label, appliedMessage: t('templates.saved') },
      );
      navigateBack();
    },
  });
  const body = useWatch({ control: form.control, name: 'body' });

  const remove = useAction(async () => {
    if (isInUse) throw new DomainError('template-in-use', `template ${id} belongs to a step`);
    const question = { title: t('templates.deleteTitle'), message: t('templates.deleteMessage', { name }) };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('templates.delete'), isDestructive: true }))) return;
    // The pending deletion would replace this form with the view of a missing template.
    navigateBack();
    await submitCommand('deleteTemplate', { templateId: id }, { title: t('templates.delete'), subtitle: name });
  });

  function insertPlaceholder(placeholder: Placeholder): void {
    const { start, end } = selection ?? { start: body.length, end: body.length };
    const textBefore = `${body.slice(0, start)}{${placeholder}}`;
    form.setValue('body', textBefore + body.slice(end), { shouldDirty: true, shouldValidate: true });
    setSelection({ start: textBefore.length, end: textBefore.length });
  }

  return (
    <FormScreen
      title={isNew ? t('templates.add') : name}
      subtitle={t(`reminders.channels.${channel}`)}
      actions={
        !isNew &&
        !isDefaultTemplate(id) && <IconButton icon="trash-2" label={t('templates.delete')} onPress={remove.start} />
      }
      submitLabel={t('templates.save')}
      form={{ submit: form.submit, hasUnsavedChanges: form.hasUnsavedChanges && !remove.isRunning }}
    >
      <Card gap="md">
        <TextField
          control={form.control}
          name="name"
          label={t('templates.name')}
          autoFocus={isNew}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('templates.body')}
          hint={t('templates.characterCount', { count: body.length, limit: getMaxTemplateLength(channel) })}
          multiline
          style={styles.body}
          onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        />
        <Row canWrap style={styles.chips}>
          {PLACEHOLDERS.map((placeholder) => (
            <Button
              key={placeholder}
              isCompact
              variant="soft"
              icon="plus"
              label={t(`templates.placeholders.${placeholder}`)}
              accessibilityLabel={t('templates.insertLabel', { name: t(`templates.placeholders.${placeholder}`) })}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </Row>
      </Card>
      <TemplatePreview channel={channel} body={body} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 170, paddingVertical: SPACING.md, lineHeight: 22, textAlignVertical: 'top' },
  chips: { columnGap: SPACING.sm },
});
