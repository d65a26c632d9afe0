import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { SIDEBAR_WIDTH } from '@/theme/tokens';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

type Props = { sidebar?: ReactNode; pane?: ReactNode; children: ReactNode };

/** In a wide window, draws `children` between `sidebar` and `pane`. */
export function WideLayout({ sidebar, pane, children }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      {isWide && (
        <View role="navigation" style={styles.sidebar}>
          {sidebar}
        </View>
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
      {isWide && pane}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.panel,
  },
  main: { flex: 1 },
}));
