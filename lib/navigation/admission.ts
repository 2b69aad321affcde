// Decides where someone lands: on the screen they asked for, or at the door, which remembers where they were going.
import { type Standing, standingOf, useSession } from '../session/store';
import { type Audience, type Place, ROUTES } from './routes';

const HOMES: Record<Standing, Place> = {
  guest: { name: 'SignIn' },
  newcomer: { name: 'CreateWorkspace' },
  member: { name: 'Calls' },
};
const NEEDS: Record<Audience, Standing | null> = {
  anyone: null,
  guest: 'guest',
  newcomer: 'newcomer',
  member: 'member',
  manager: 'member',
  admin: 'member',
};

let intended: Place | undefined;

/** Names the screen to open once the user is a member. */
export function intend(place: Place | undefined): void {
  intended = place;
}

let linkSpent = false;

/** After registering, the URL still names the used link, and the navigator's next start must pass it over. */
export function spendLink(): void {
  linkSpent = true;
}

export function home(): Place {
  const standing = standingOf(useSession.getState());
  return (standing === 'member' && intended) || HOMES[standing];
}

export function admit(place: Place): Place {
  if (linkSpent) {
    linkSpent = false;
    return home();
  }
  const state = useSession.getState();
  const needed = NEEDS[ROUTES[place.name].audience];
  if (needed === null || needed === standingOf(state)) return place;
  // After a deliberate sign-out the next person starts at Calls, not on the last one's screen.
  if (needed === 'member' && state.ended !== 'signed_out') intend(place);
  return home();
}
