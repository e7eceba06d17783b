import { Component, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { describeError } from "../Model/errors";
import { StateMessage } from "./StateMessage";
import { DARK_THEME, LIGHT_THEME } from "./theme";

/** It brings its own theme, because the failure may have been in loading the settings. */
export function FatalError({ error, onRestart }: { error: unknown; onRestart(): void }): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperProvider theme={theme}>
      <View style={[styles.screen, { backgroundColor: theme.palette.page }]}>
        <StateMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          description={`Your watches are safe. ${describeError(error)}`}
          action={{ label: "Back to My Watches", onPress: onRestart }}
        />
      </View>
    </PaperProvider>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Clears the state that may have caused the error, before the children mount again. */
  onReset(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  private readonly restart = (): void => {
    this.props.onReset();
    this.setState({ error: null });
  };

  override render(): ReactNode {
    return this.state.error ? <FatalError error={this.state.error} onRestart={this.restart} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
