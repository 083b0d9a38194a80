import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role, pressed feedback and a dimmed disabled state. */
const Touchable = ({ role = 'button', disabled, isDimmed = disabled, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});

export default Touchable;
