export const time = {
  todayAt: 'today at {{time}}',
  dayAt: '{{day}} at {{time}}',
  underMinute: 'under a minute',
  justNow: 'just now',
  ago: '{{duration}} ago',
} as const;
