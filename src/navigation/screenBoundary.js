import CrashView from "../components/common/CrashView";
import ErrorBoundary from "../components/common/ErrorBoundary";

/** A navigator's `screenLayout`: a screen that throws leaves the others working. */
export const renderScreenBoundary = ({ navigation, children }) => (
  <ErrorBoundary
    renderFallback={(reset) => (
      <CrashView
        onRetry={reset}
        onGoBack={navigation.canGoBack() ? () => navigation.goBack() : null}
      />
    )}
  >
    {children}
  </ErrorBoundary>
);
