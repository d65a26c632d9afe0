import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncStatusPill } from '@/components/sync/SyncStatusPill';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';

import { SidebarLists } from './SidebarLists';
import { SidebarTabs } from './SidebarTabs';

/** Replaces the tab bar in the wide layout. */
export function Sidebar(): ReactNode {
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>
      <View style={styles.header}>
        <Image
          aria-hidden
          source={require('../../../assets/images/favicon.png')}
          style={styles.logo}
        />
        <Text variant="title" maxScale={1.3} style={styles.name}>
          Fernday
        </Text>
        <IconButton
          icon="search-outline"
          color="quiet"
          label="Search"
          onPress={() => router.navigate('/search')}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <SidebarTabs />
        <SidebarLists />
      </ScrollView>
      <SyncStatusPill />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  logo: { width: 32, height: 32, borderRadius: radius.sm },
  name: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
});
