import { createBrowserRouter } from 'react-router';
import { SetupPage } from '../features/setup/SetupPage';
import { SignedInAgain } from '../features/sign-in/SessionEnded';
import { SignInPage } from '../features/sign-in/SignInPage';
import { finishSignIn, SIGNED_IN_AGAIN } from '../features/sign-in/sign-in-flow';
import { languages } from '../services/language';
import { RoleGuard } from './RoleGuard';
import { Shell } from './Shell';
import { CrashedPage, NotFoundPage } from './error-pages';
import { PAGES } from './pages';

/** For a page outside the shell, where nobody is signed in. */
const inBrowsersLanguage = { loader: () => languages.follow(null), hydrateFallbackElement: <div /> };

export const router = createBrowserRouter(
  [
    {
      path: '/signed-in',
      loader: finishSignIn,
      element: null,
      hydrateFallbackElement: <div />,
      errorElement: <SignInPage failed />,
    },
    { path: SIGNED_IN_AGAIN, element: <SignedInAgain />, ...inBrowsersLanguage },
    { path: '/setup', element: <SetupPage />, errorElement: <CrashedPage />, ...inBrowsersLanguage },
    {
      element: <Shell />,
      errorElement: <CrashedPage />,
      children: [
        ...PAGES.map((page) => ({
          path: page.path,
          element: <RoleGuard key={page.path} page={page} />,
          errorElement: <CrashedPage />,
        })),
        { path: '*', element: <NotFoundPage /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
