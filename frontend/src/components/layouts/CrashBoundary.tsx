import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Keeps one screen's fault from taking down the drawer and the sync with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <EmptyState
            icon="alert-circle-outline"
            title={t('crashed.title')}
            text={t('crashed.text')}
            action={{ label: t('retry'), onPress: () => this.setState({ crashed: false }) }}
          />
        )}
      </Translation>
    );
  }
}
