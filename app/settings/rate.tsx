import { exchangeRateSchema } from '@chukta/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { RateForm } from '@/components/rates/RateForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

const paramsSchema = exchangeRateSchema.extend({ rate: z.coerce.number() }).partial().catch({});

export default function RateRoute(): ReactNode {
  const initial = paramsSchema.parse(useLocalSearchParams());
  return (
    <PermissionGuard permission="administer">
      <RateForm initial={initial} />
    </PermissionGuard>
  );
}
