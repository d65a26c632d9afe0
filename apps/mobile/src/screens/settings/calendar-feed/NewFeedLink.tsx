import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { shareText } from '@/lib/platform/share-text';
import { spacing } from '@/theme/tokens';

const CALENDAR_APPS = ['Apple', 'Google', 'Outlook'] as const;
type CalendarApp = (typeof CALENDAR_APPS)[number];

const INSTRUCTIONS: Record<CalendarApp, string> = {
  Apple:
    'On an iPhone, iPad or Mac, choose Subscribe below. Or add a subscription calendar in Calendar and paste the link.',
  Google:
    'Open Google Calendar on a computer. Beside “Other calendars” choose +, then “From URL”, and paste the link.',
  Outlook:
    'Open Outlook on the web. In the calendar choose “Add calendar”, then “Subscribe from web”, and paste the link.',
};

async function copyLink(url: string): Promise<void> {
  if (await setStringAsync(url)) showToast({ message: 'Link copied' });
  else showToast({ message: 'The link could not be copied. Select it to copy it.', isError: true });
}

function openSubscription(url: string): void {
  openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    showToast({ message: 'No app here can subscribe. Copy the link instead.', isError: true }),
  );
}

export function NewFeedLink({ url }: { url: string }): ReactNode {
  const [calendarApp, setCalendarApp] = useState<CalendarApp>('Apple');
  return (
    <>
      <Card style={styles.card}>
        <Text selectable variant="label" color="accent">
          {url}
        </Text>
        <Text variant="detail" color="quiet">
          Copy it now: it is shown only once. Anyone who has it can read your task titles.
        </Text>
        <View style={styles.buttons}>
          <Button
            icon="copy-outline"
            label="Copy link"
            style={styles.button}
            onPress={() => void copyLink(url).catch(showErrorToast)}
          />
          {shareText && (
            <Button
              variant="secondary"
              icon="share-outline"
              label="Share"
              style={styles.button}
              onPress={() => void shareText?.(url).catch(showErrorToast)}
            />
          )}
        </View>
      </Card>
      <Card style={styles.card}>
        <SegmentedControl
          label="Calendar app"
          options={CALENDAR_APPS.map((name) => ({ value: name, label: name }))}
          value={calendarApp}
          onChange={setCalendarApp}
        />
        <Text variant="detail">{INSTRUCTIONS[calendarApp]}</Text>
        {calendarApp === 'Apple' && (
          <Button variant="secondary" label="Subscribe" onPress={() => openSubscription(url)} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
