import { LinearGradient } from 'expo-linear-gradient';
import type { JSXElementConstructor } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { BoxProps, FadeProps, WordsProps } from './primitive-types';

/** A view that only lays out and paints. One that is measured or follows a finger is a `View`. */
export const Box: JSXElementConstructor<BoxProps> = View;

export const Words: JSXElementConstructor<WordsProps> = Text;

/** Fills its parent. */
export function Fade({ top, bottom, radius }: FadeProps) {
  return <LinearGradient colors={[top, bottom]} style={[StyleSheet.absoluteFill, { borderRadius: radius }]} />;
}
