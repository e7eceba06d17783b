import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { SecondaryText } from "./Typography";

/** A bar with its caption. Without `fraction`, the bar shows activity only. */
export function ProgressMeter({ fraction, caption }: { fraction: number | null; caption: string }): ReactElement {
  return (
    <>
      {/* Each change of Paper's `progress` restarts an animation, so frequent updates would stall the bar. */}
      <View aria-hidden style={styles.track}>
        {fraction === null ? (
          <ProgressBar key="activity" indeterminate style={styles.track} />
        ) : (
          <ProgressBar key="fraction" animatedValue={fraction} style={styles.track} />
        )}
      </View>
      <SecondaryText>{caption}</SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
