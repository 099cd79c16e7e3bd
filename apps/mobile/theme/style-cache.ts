import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Makes the style for each key once. A browser turns such a style into classes, while it must convert and set a plain
 * object anew for every element.
 */
export function cachedStyles<Key>(make: (key: Key) => TextStyle): (key: Key) => TextStyle {
  const styles = new Map<Key, TextStyle>();
  return (key) => {
    const style = styles.get(key) ?? StyleSheet.create({ style: make(key) }).style;
    styles.set(key, style);
    return style;
  };
}
