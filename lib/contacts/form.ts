// A contact as its form holds it, and the request that saves it.
import type { Contact, Stage } from '@/shared/model';
import { readNumber, showNumber } from '@/shared/phone';

export interface ContactForm {
  name: string;
  phones: string[];
  email: string;
  company: string;
  /** Parted by commas. */
  tags: string;
  ownerId: string | null;
  stage: Stage;
}

export function formOf(contact: Partial<Contact>): ContactForm {
  const { name = '', phones = [], email, company, tags = [], ownerId = null, stage = 'lead' } = contact;
  return {
    ...{ name, ownerId, stage },
    phones: phones.length > 0 ? phones.map(showNumber) : [''],
    email: email ?? '',
    company: company ?? '',
    tags: tags.join(', '),
  };
}

export function phoneProblem(typed: string, country: string): string | null {
  const read = typed.trim() ? readNumber(typed, country) : null;
  return read && 'problem' in read ? read.problem : null;
}

export const bodyOf = <Form extends Partial<ContactForm>>(form: Form) => ({ ...form, tags: form.tags?.split(',') });
