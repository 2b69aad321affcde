// A call's media room. It may be opened before the call exists, while the member is still dialling.
import type { AppOffer, AudioPlan, MediaEngine, MediaEvent, Room } from '../media/contract';
import { BadOffer } from '../media/contract';
import { ApiError, invalidField } from '../http/api-error';
import { appMediaId } from './flow/context';
import type { Flow } from './flow/state';

const MOST_APPS_PER_MEMBER = 12;

interface AppLeg {
  memberId: string;
  clientId: string;
  /** The flow has had a use for it. One that never had may be a move that is yet to be asked for. */
  used: boolean;
}

export class CallRoom {
  /** Media legs that are sending audio, for the flow to start from. */
  readonly flowing = new Set<string>();
  listener: (event: MediaEvent) => void = () => {};
  private readonly apps = new Map<string, AppLeg>();
  private appliedPlan = '';

  private constructor(readonly media: Room) {}

  /** Gives null at capacity. */
  static open(engine: MediaEngine): CallRoom | null {
    const media = engine.openRoom((event) => opened?.hear(event));
    const opened: CallRoom | null = media && new CallRoom(media);
    return opened;
  }

  private hear(event: MediaEvent): void {
    if (event.type === 'flowing') this.flowing.add(event.legId);
    if (event.type === 'stalled') this.flowing.delete(event.legId);
    this.listener(event);
  }

  async answerOffer(memberId: string, clientId: string, offer: AppOffer): Promise<string> {
    const mediaId = appMediaId(memberId, clientId);
    if (!this.apps.has(mediaId)) {
      if ([...this.apps.values()].filter((app) => app.memberId === memberId).length >= MOST_APPS_PER_MEMBER) {
        throw new ApiError(
          429,
          'too_many_apps',
          `At most ${MOST_APPS_PER_MEMBER} of your apps can join one call. Close a few tabs.`,
        );
      }
      this.apps.set(mediaId, { memberId, clientId, used: false });
    }
    try {
      return await this.media.answerOffer(mediaId, offer);
    } catch (error) {
      throw error instanceof BadOffer ? invalidField('sdp', error.message) : error;
    }
  }

  apply(plan: AudioPlan): void {
    const text = JSON.stringify(plan);
    if (text === this.appliedPlan) return;
    this.appliedPlan = text;
    this.media.apply(plan);
  }

  /** Closes the media of apps that lost the call or left it. */
  dropIdleApps(flow: Flow, seesCall: (memberId: string) => boolean): void {
    for (const [mediaId, app] of this.apps) {
      const wanted = flow.legs.some(
        (leg) => leg.kind === 'app' && leg.memberId === app.memberId && (leg.clientId ?? app.clientId) === app.clientId,
      );
      app.used ||= wanted;
      if (wanted || (!app.used && seesCall(app.memberId))) continue;
      this.apps.delete(mediaId);
      this.media.closeLeg(mediaId);
      if (this.flowing.has(mediaId)) this.hear({ type: 'stalled', legId: mediaId });
    }
  }
}
