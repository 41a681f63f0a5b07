import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import Dialog from '../components/Dialog';
import Icon from '../components/Icon';

const RULES = [
  'No harassment, hate or threats.',
  'No sexual, violent or illegal content.',
  'No spam, scams or impersonation.',
  "Don't share other people's private details.",
];

const RulesDialog = ({onAccept, ...dialogProps}) => (
  <Dialog
    icon="earth"
    title="Rules for public posts"
    message="Anyone can report a public post, and posts that break these rules are removed."
    confirm={{label: 'Agree and post', onPress: onAccept}}
    {...dialogProps}>
    <View style={styles.rules}>
      {RULES.map(rule => (
        <View key={rule} style={styles.rule}>
          <Icon isInline name="check" size={20} color="accent" />
          <AppText variant="secondary" style={styles.text}>
            {rule}
          </AppText>
        </View>
      ))}
    </View>
  </Dialog>
);

const styles = StyleSheet.create({
  rules: {gap: 8, marginBottom: 8},
  rule: {flexDirection: 'row', gap: 8},
  text: {flex: 1},
});

export default RulesDialog;
