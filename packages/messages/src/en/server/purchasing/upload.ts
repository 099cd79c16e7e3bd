export const upload = {
  deletedSince: 'This file was uploaded before, and has been deleted since',
  malformed: 'Send one file as the part “file” of a multipart form',
  wrongContent: 'The file’s content is not what its name says',
  tooManyAtOnce: 'Your other uploads are still under way. Try again in a moment',
  logoType: 'Use a PNG or JPEG picture',
} as const;
