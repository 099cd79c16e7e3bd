import { createBrowserRouter } from 'react-router';
import { FirstRun } from '../session/FirstRun';
import { SignedInAgain } from '../session/SessionEnded';
import { SignIn } from '../session/SignIn';
import { finishSignIn, SIGNED_IN_AGAIN } from '../session/hand-off';
import { Crashed, Guarded, NotFound } from './Guarded';
import { Shell } from './Shell';
import { PAGES } from './pages';

export const router = createBrowserRouter(
  [
    {
      path: '/signed-in',
      loader: finishSignIn,
      element: null,
      hydrateFallbackElement: <div />,
      errorElement: <SignIn failed />,
    },
    { path: SIGNED_IN_AGAIN, element: <SignedInAgain /> },
    { path: '/setup', element: <FirstRun />, errorElement: <Crashed /> },
    {
      element: <Shell />,
      errorElement: <Crashed />,
      children: [
        ...PAGES.map((page) => ({
          path: page.path,
          element: <Guarded key={page.path} page={page} />,
          errorElement: <Crashed />,
        })),
        { path: '*', element: <NotFound /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
