// react-native-web readies every view and text for gestures and measuring, which costs more than drawing them.
import type { BoxProps, FadeProps, WordsProps } from './primitive-types';
import './primitives.css';

export function Box({ className = '', accessible, ...props }: BoxProps) {
  return <div {...props} className={`box ${className}`} />;
}

export function Words({
  className = '',
  style,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: WordsProps) {
  const selection = selectable === undefined ? '' : selectable ? 'select-text' : 'select-none';
  return (
    <div
      {...props}
      dir="auto"
      className={`words ${selection} ${className}`}
      style={{ ...style, lineHeight: `${style.lineHeight}px` }}
    />
  );
}

export function Fade({ top, bottom, radius }: FadeProps) {
  const style = { backgroundImage: `linear-gradient(${top}, ${bottom})`, borderRadius: radius };
  return <div className="absolute inset-0" style={style} />;
}
