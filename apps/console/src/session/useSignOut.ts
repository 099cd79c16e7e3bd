import { api, forgetSession } from '../api';
import { useAction } from '../ui/useAction';

export const useSignOut = () => useAction(() => api.sessions.signOut().then(forgetSession));
