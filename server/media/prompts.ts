// The words of every spoken prompt. `scripts/render-prompts.ts` turns each into a file under assets/prompts.

const SENTENCES = {
  voicemail: 'Sorry, nobody can take your call right now. Please leave a message after the tone.',
  closed: 'Thank you for calling. We are closed at the moment. Please leave a message after the tone.',
  recorded: 'This call is recorded.',
  reconnecting: 'Please stay on the line while we reconnect you.',
  lost: 'Sorry, we could not reconnect your call. Goodbye.',
  goodbye: 'Goodbye.',
  cap_warning: 'This call will end in one minute.',
  call_for_line: 'Call for your line ending',
  call_from_colleague: 'Call from a colleague.',
  take_call: 'Press 1 to take it, 2 to decline, or 3 to hear the number.',
  continue_call: 'Press 1 to continue your call on this phone.',
  place_call: 'Press 1 to place your call.',
  test_call: 'This is your test call. Press 1 to confirm that you hear it.',
  caller_is: 'The caller is',
  withheld: 'The number is withheld.',
  taken: 'This call is no longer waiting. Goodbye.',
  enter_code: 'To verify this phone, enter the code shown in the app.',
  wrong_code: 'That is not right. Please try again.',
  confirmed: 'Thank you. This phone is ready for calls. Goodbye.',
  on_hold: 'The call is on hold. Press star 4 to resume.',
  choose_colleague: 'Enter the short number of a colleague, or press star to go back.',
  for: 'For',
  press: 'press',
  no_colleagues: 'No colleague is available.',
  transferring: 'Transferring the call. Goodbye.',
  moving_to_app: 'Accept the call in the app.',
  not_possible: 'Sorry, that did not work.',
  enter_pin: 'Enter your six digit pin.',
  pin_locked: 'Your pin is locked. Set a new one in the app. Goodbye.',
  menu: 'To return the last missed call, press 1. To dial a number, press 2. To hear new voicemail, press 3. To set yourself away, press 4. To set yourself available, press 5.',
  enter_number: 'Enter the number, then press the hash key.',
  not_allowed: 'That number cannot be called.',
  no_missed_call: 'There is no missed call to return.',
  no_voicemail: 'There are no more new messages.',
  message_from: 'Message from',
  after_message: 'To call back, press 1. To hear it again, press 2. For the next message, press 3.',
  now_away: 'You are now away.',
  now_available: 'You are now available.',
  echo_test: 'Speak after the tone, and you will hear yourself.',
  record_greeting: 'Say your greeting after the tone, then hang up.',
  plus: 'plus',
} as const;

type Characters<Text> = Text extends `${infer First}${infer Rest}` ? First | Characters<Rest> : never;

export const SPOKEN_CHARACTERS = '0123456789abcdefghijklmnopqrstuvwxyz';
export type SpokenCharacter = Characters<typeof SPOKEN_CHARACTERS>;

/** A sentence, or one digit or letter said by its name. */
export type Prompt = keyof typeof SENTENCES | SpokenCharacter;

export const promptSentences: Readonly<Record<string, string>> = SENTENCES;
