import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { MINUTE } from '../../utils/days';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';

/** Shows a message in place of children that throw. Nobody tends a wall, so it also retries. */
class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.retry, MINUTE);
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  retry = () => this.setState({ error: null });

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Card style={styles.card}>
        <EmptyState
          icon="construct-outline"
          title="This screen ran into a problem"
          message={`Your saved data is safe, and the screen tries again each minute. (${error.message})`}
        >
          <Button kind="primary" label="Try again" onPress={this.retry} />
          {this.props.onClose && <Button label="Close" onPress={this.props.onClose} />}
        </EmptyState>
      </Card>
    );
  }
}

const styles = StyleSheet.create({ card: { flex: 1 } });

export default CrashGuard;
