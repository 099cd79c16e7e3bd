import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@countersign/messages';
import { Menu } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../services/api';
import { languages, useLanguage } from '../services/language';
import { setSession } from '../services/session';
import { Icon } from '../ui/Icon';
import { toastFailure } from '../ui/toast';

/** Its child is the button that opens it. */
export function LanguageMenu({ children }: { children: ReactElement }) {
  const shown = useLanguage();
  const { mutate: choose } = useMutation({
    mutationFn: (language: Language) => languages.choose(api, language),
    // Two quick choices are saved in their order.
    scope: { id: 'language' },
    onSuccess: setSession,
    onError: (failure) => toastFailure(failure),
  });
  return (
    <Menu position="right-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>{children}</Menu.Target>
      <Menu.Dropdown miw={160}>
        {LANGUAGES.map((language) => (
          <Menu.Item
            key={language}
            lang={language}
            aria-current={language === shown}
            rightSection={language === shown && <Icon path={mdiCheck} />}
            onClick={() => choose(language)}
          >
            {LANGUAGE_NAMES[language]}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
