import { palette, type Accent } from '@countersign/design';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/theme';

/** Fills its parent with the accent, behind whatever follows it. */
export function Gradient({ accent, radius = 0 }: { accent?: Accent; radius?: number }) {
  const { colours, mode } = useTheme();
  const { start, end } = accent ? palette(mode, accent) : colours;
  return <LinearGradient colors={[start, end]} style={[StyleSheet.absoluteFill, { borderRadius: radius }]} />;
}

/** The gradient with two faint rings, for the large areas on Sign-in and Profile. */
export function Backdrop() {
  return (
    <View className="absolute inset-0 overflow-hidden">
      <Gradient />
      <View className="absolute -right-24 -top-20 h-56 w-56 rounded-full border border-white/20 p-6">
        <View className="flex-1 rounded-full bg-white/10" />
      </View>
      <View className="absolute -bottom-10 -left-24 h-48 w-48 rounded-full border border-white/20 p-6">
        <View className="flex-1 rounded-full bg-white/10" />
      </View>
    </View>
  );
}
