import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { MemberRow } from '@/components/workspaces/MemberRow';

import { useStyles } from './MemberListSheet.styles';

/** Up to this many rows, the sheet fits its content. Above it, the rows are virtualized. */
const maxFittedRowCount = 12;

interface MemberListSheetProps extends SheetVisibilityProps {
  title: string;
  header: ReactNode;
  userIds: string[];
  renderDetail: (userId: string) => ReactNode;
}

export function MemberListSheet(props: MemberListSheetProps): ReactElement {
  const { header, userIds, renderDetail, ...sheetProps } = props;
  const styles = useStyles();
  const isLong = userIds.length > maxFittedRowCount;

  function renderMember(userId: string): ReactElement {
    const detail = <View style={styles.detail}>{renderDetail(userId)}</View>;
    return <MemberRow userId={userId} trailing={detail} />;
  }

  return (
    <Sheet {...sheetProps} variant={isLong ? 'list' : 'content'} isPadded={false}>
      <View style={styles.header}>{header}</View>
      {isLong ? (
        <List
          data={userIds}
          keyExtractor={(userId) => userId}
          renderItem={({ item }) => renderMember(item)}
        />
      ) : (
        userIds.map((userId) => <View key={userId}>{renderMember(userId)}</View>)
      )}
    </Sheet>
  );
}
