export const documents = {
  names: {
    order: 'Purchase order',
    dossier: 'Dossier',
  },
  notes: {
    order: 'The PDF for the supplier',
    dossier: 'The whole record as one PDF',
  },
  fileName: '{{name}} {{number}}.pdf',
  revisionFileName: '{{name}} {{number}} revision {{revision}}.pdf',
  print: 'Print',
  previewAndPrint: 'Preview and print',
  printFailed: 'The document could not be printed',
} as const;
