import { hasPermission, type Membership } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import { selectCompany } from '@/store/session';

import { CompanyRow, useCompanyName } from './CompanyRow';

/** A tap switches to the company. Its Owner also gets a button that edits it. */
export function CompanyListItem({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { companyId, role } = membership;
  const name = useCompanyName(companyId);
  const isActive = useCompany().companyId === companyId;

  return (
    <Row>
      <Column isFlexible>
        <CompanyRow membership={membership} isActive={isActive} onPress={() => selectCompany(companyId)} />
      </Column>
      {hasPermission(role, 'administer') && (
        <View style={styles.action}>
          <IconButton
            icon="edit-2"
            label={t('companies.editLabel', { name })}
            onPress={() => router.push(`/companies/edit/${companyId}`)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: SPACING.md },
});
