import { formatMobile, getUserPath, userSchema, type User } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Card, RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigation';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { useSchemaForm } from '@/hooks/use-schema-form';

const schema = userSchema.pick({ name: true });

export function ProfileForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();

  const form = useSchemaForm({
    schema,
    defaultValues: { name: user.name },
    async onSubmit(fields) {
      const texts = { title: t('profile.nameChange'), subtitle: fields.name, appliedMessage: t('profile.saved') };
      await submitEdit('updateDocument', { path: getUserPath(user.id), fields }, texts);
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('profile.title')} submitLabel={t('profile.save')} form={form}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
      </Card>
      <SectionHeading title={t('profile.identifiers')} />
      <RowCard>
        {user.phone !== null && (
          <ListRow icon="smartphone" title={formatMobile(user.phone)} subtitle={t('profile.verifiedMobile')} />
        )}
        {user.email === null ? (
          <ListRow
            icon="plus"
            title={t('profile.addEmail')}
            subtitle={t('profile.addEmailHint')}
            onPress={() => router.push('/settings/email')}
          />
        ) : (
          <ListRow icon="mail" title={user.email} subtitle={t('profile.verifiedEmail')} />
        )}
      </RowCard>
    </FormScreen>
  );
}
