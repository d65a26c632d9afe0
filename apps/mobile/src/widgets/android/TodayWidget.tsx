import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { fonts, MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import type { WidgetTask } from '../snapshot';
import { COMPLETE_ACTION, getCardStyle, type WidgetColors, type WidgetProps } from './layout';

const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};
const TARGET_STYLE: FlexWidgetStyle = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
};

export function TodayWidget({ snapshot, colors, size }: WidgetProps): ReactElement {
  const { tasks, openCountText, message, urls } = snapshot;
  // The header is as tall as a row.
  const rowCount = Math.max(1, Math.floor((size.height - spacing.sm) / MIN_TARGET_SIZE) - 1);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: urls.today }}
      accessibilityLabel={`Today: ${tasks.length === 0 ? message : openCountText}`}
      style={{ ...getCardStyle(colors), padding: spacing.xs }}
    >
      <Header snapshot={snapshot} colors={colors} />
      {tasks.length === 0 && (
        <TextWidget
          text={message}
          style={{
            marginHorizontal: spacing.md,
            fontFamily: fonts.regular,
            fontSize: 14,
            color: colors.quiet,
          }}
        />
      )}
      {tasks.slice(0, rowCount).map((task) => (
        <TaskLine key={task.id} task={task} colors={colors} />
      ))}
    </FlexWidget>
  );
}

function Header({ snapshot, colors }: Omit<WidgetProps, 'size'>): ReactElement {
  const addIcon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
    <circle cx="16" cy="16" r="16" fill="${colors.accent}"/>
    <path d="M16 10v12M10 16h12" stroke="${colors.onAccent}" stroke-width="2" stroke-linecap="round"/>
  </svg>`;
  return (
    <FlexWidget style={{ ...ROW_STYLE, paddingLeft: spacing.md }}>
      <TextWidget
        text="Today"
        style={{ fontFamily: fonts.bold, fontSize: 18, color: colors.text }}
      />
      <FlexWidget style={{ flex: 1, paddingLeft: spacing.sm }}>
        <TextWidget
          text={snapshot.openCountText}
          maxLines={1}
          style={{ fontFamily: fonts.regular, fontSize: 13, color: colors.quiet }}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: snapshot.urls.add }}
        accessibilityLabel="Add task"
        style={TARGET_STYLE}
      >
        <SvgWidget svg={addIcon} style={{ width: 32, height: 32 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TaskLine({ task, colors }: { task: WidgetTask; colors: WidgetColors }): ReactElement {
  return (
    <FlexWidget style={{ ...ROW_STYLE, paddingRight: spacing.md }}>
      <FlexWidget
        clickAction={COMPLETE_ACTION}
        clickActionData={{ taskId: task.id }}
        // The widget is a bitmap, so a screen reader gets the text only through this label.
        accessibilityLabel={compact([`Complete ${task.title}`, task.detail]).join(', ')}
        style={TARGET_STYLE}
      >
        <FlexWidget
          style={{
            width: 22,
            height: 22,
            borderRadius: 11,
            borderWidth: 2,
            borderColor: colors.outline,
          }}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0, paddingRight: spacing.sm }}>
        <TextWidget
          text={task.title}
          maxLines={1}
          truncate="END"
          style={{ fontFamily: fonts.regular, fontSize: 15, color: colors.text }}
        />
      </FlexWidget>
      <TextWidget
        text={task.detail}
        style={{
          fontFamily: fonts.regular,
          fontSize: 12,
          color: task.isOverdue ? colors.danger : colors.quiet,
        }}
      />
    </FlexWidget>
  );
}
