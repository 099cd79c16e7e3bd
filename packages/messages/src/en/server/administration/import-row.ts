export const importRow = {
  repeated: {
    users: 'Same e-mail address as row {{row}}',
    suppliers: 'Same supplier as row {{row}}',
    'cost-centres': 'Same code as row {{row}}',
    'exchange-rates': 'Same currency as row {{row}}',
  },
  confirmStepDown: 'This row takes away your own Administrator role. Correct it, or confirm that you step down',
  stepDown: 'Row {{row}} takes away your own Administrator role',
  olderRates: 'The file’s rates are older than those that they replace: {{currencies, list}}',
} as const;
