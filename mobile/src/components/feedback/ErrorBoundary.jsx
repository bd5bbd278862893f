import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { useLocale } from "@/contexts/LocaleContext";

export function CrashScreen({ onRestart }) {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenScroll>
        <View style={styles.content}>
          <EmptyState
            icon="emoticon-confused-outline"
            {...t("states.crash")}
            action={{ label: t("states.restart"), onPress: onRestart }}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

/** Shows `CrashScreen` after a render error. Restarting mounts `children(true)` anew. */
export class ErrorBoundary extends Component {
  state = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false, hasRestarted: true })} />
    ) : (
      this.props.children(this.state.hasRestarted)
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
