import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  isTaped?: boolean;
  children?: ReactNode;
}

/** A card of rows with a divider between each pair. Hidden without rows. */
export function RowGroup({ isTaped, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card isTaped={isTaped} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
