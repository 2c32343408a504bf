import {Component} from 'react';
import {RestartScreen} from './RestartScreen';

/**
 * Offers to mount `children` again after a rendering error. It belongs below the store, so that
 * writes in progress finish and sync continues.
 */
export class ErrorBoundary extends Component {
  state = {errorText: null};

  static getDerivedStateFromError(error) {
    return {errorText: String(error)};
  }

  render() {
    const {errorText} = this.state;
    return errorText === null ? (
      this.props.children
    ) : (
      <RestartScreen
        errorText={errorText}
        onRestart={() => this.setState({errorText: null})}
      />
    );
  }
}
