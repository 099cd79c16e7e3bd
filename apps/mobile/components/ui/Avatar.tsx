import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 40, pale }: { name: string; size?: number; pale?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${pale ? 'bg-tint' : 'bg-end'}`}
      style={{ width: size, height: size }}
    >
      {!pale && <Gradient radius={size / 2} />}
      <Text
        variant="section"
        colour={pale ? 'ink' : 'white'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
