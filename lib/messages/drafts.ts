// What was typed but not sent, kept while the member looks at other screens.
import { create } from 'zustand';
import { onSignOut } from '../session/store';

const useDrafts = create<Record<string, string>>(() => ({}));

onSignOut(() => useDrafts.setState({}, true));

export const useDraft = (name: string) =>
  [useDrafts((drafts) => drafts[name] ?? ''), (text: string) => useDrafts.setState({ [name]: text })] as const;
