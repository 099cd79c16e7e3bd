import { createBrowserRouter } from 'react-router';
import { SetupPage } from '../features/setup/SetupPage';
import { SignedInAgain } from '../features/sign-in/SessionEnded';
import { SignInPage } from '../features/sign-in/SignInPage';
import { finishSignIn, SIGNED_IN_AGAIN } from '../features/sign-in/sign-in-flow';
import { RoleGuard } from './RoleGuard';
import { Shell } from './Shell';
import { CrashedPage, NotFoundPage } from './error-pages';
import { PAGES } from './pages';

export const router = createBrowserRouter(
  [
    {
      path: '/signed-in',
      loader: finishSignIn,
      element: null,
      hydrateFallbackElement: <div />,
      errorElement: <SignInPage failed />,
    },
    { path: SIGNED_IN_AGAIN, element: <SignedInAgain /> },
    { path: '/setup', element: <SetupPage />, errorElement: <CrashedPage /> },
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
