import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '@/components/records/DetailParts';
import { LoadableView } from '@/components/ui/LoadableView';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';

import type { Section } from './section';

/** One list serves every section and shows a state as its only row, so that a change of tab keeps the scroll position. */
export function SectionBody({ section, header }: { section: Section; header: ReactNode }): ReactNode {
  const { rows, errorTitle } = section;
  const stateView = (
    <View style={styles.state}>
      <LoadableView
        source={rows}
        errorTitle={errorTitle}
        skeleton={
          <>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="70%" />
          </>
        }
      >
        {() => <EmptyMessage {...section.empty} />}
      </LoadableView>
    </View>
  );

  return (
    <PagedList
      source={rows.data?.length ? rows : { ...rows, data: [{ id: 'state', content: stateView }] }}
      renderRow={({ content }) => content}
      errorTitle={errorTitle}
      emptyView={null}
      header={
        <>
          {header}
          {section.toolbar}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { padding: SPACING.lg },
});
