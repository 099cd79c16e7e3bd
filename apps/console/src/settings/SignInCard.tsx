export function SignInCard() {
  return null;
}
