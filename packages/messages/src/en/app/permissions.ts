/** iOS shows these when it asks for a permission. */
export const permissions = {
  camera: 'Countersign uses the camera to photograph deliveries and documents.',
  photos: 'Countersign attaches the photos that you choose.',
  localNetwork: 'Countersign connects to your company’s server on this network.',
} as const;
