import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppButton, type ButtonAction } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { CARD_RADIUS, useAppTheme } from "./theme";

interface NoticeProps {
  text: string;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({ text, icon = "information-outline", action }: NoticeProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.notice, { backgroundColor: palette.noticeContainer, paddingRight: action ? 4 : 12 }]}>
      <AppIcon name={icon} size={20} color={palette.notice} />
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
      {action && <AppButton mode="text" isCompact textColor={palette.notice} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 12, borderRadius: CARD_RADIUS },
  text: { flex: 1, paddingVertical: 12 },
});
