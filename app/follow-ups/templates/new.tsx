import { channelSchema, getTemplateBody } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { TemplateForm } from '@/components/followups/TemplateForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { useCompany } from '@/db/company-scope';

export default function NewTemplateRoute(): ReactNode {
  const channel = channelSchema.catch('Email').parse(useLocalSearchParams().channel);
  const [id] = useState(randomUUID);
  const body = getTemplateBody(null, channel, useCompany().settings.messageLanguage);

  return (
    <PermissionGuard permission="administer">
      <TemplateForm isNew template={{ id, channel, name: '', body }} />
    </PermissionGuard>
  );
}
