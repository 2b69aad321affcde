CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"founder" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"name" text NOT NULL,
	"push" jsonb,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"subject_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"account_id" uuid,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text DEFAULT 'available' NOT NULL,
	"forward_phone" text,
	"forward_mode" text,
	"confirm_by_key" boolean DEFAULT true NOT NULL,
	"extension" integer NOT NULL,
	"pin_hash" text,
	"pin_failures" integer DEFAULT 0 NOT NULL,
	"notifications" jsonb DEFAULT '{"missedCalls":true,"voicemail":true,"messages":true,"callerText":false}'::jsonb NOT NULL,
	"invited_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "members_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"default_country" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"policy" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_members" (
	"call_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"party" boolean NOT NULL,
	"talked" boolean NOT NULL,
	"talk_sec" integer NOT NULL,
	CONSTRAINT "call_members_call_id_member_id_pk" PRIMARY KEY("call_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"number_id" uuid,
	"member_id" uuid,
	"colleague_id" uuid,
	"contact_id" uuid,
	"direction" text NOT NULL,
	"kind" text NOT NULL,
	"remote" text,
	"state" text NOT NULL,
	"ending" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"duration_sec" integer NOT NULL,
	"leg" text NOT NULL,
	"recorded" boolean NOT NULL,
	"voicemail_sec" integer,
	"voicemail_heard_by" uuid,
	"returned_by" uuid,
	"rating" integer,
	"rated_at" timestamp (3) with time zone,
	"disposition" text,
	"provider_call_id" text NOT NULL,
	"timeline" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"server_id" text NOT NULL,
	"heartbeat_at" timestamp (3) with time zone NOT NULL,
	"facts" jsonb,
	"dialogs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phones" text[] NOT NULL,
	"email" text,
	"company" text,
	"tags" text[] NOT NULL,
	"owner_id" uuid,
	"stage" text NOT NULL,
	"sort_name" text NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"contact_id" uuid,
	"call_id" uuid,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dialled_minutes" (
	"workspace_id" uuid NOT NULL,
	"date" date NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "dialled_minutes_date_workspace_id_pk" PRIMARY KEY("date","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"connector_id" text,
	"name" text NOT NULL,
	"target_url" text,
	"connected" boolean NOT NULL,
	"events" text[] NOT NULL,
	"sealed" text,
	"last_error" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbound_parts" (
	"workspace_id" uuid NOT NULL,
	"number_id" uuid NOT NULL,
	"remote" text NOT NULL,
	"reference" integer NOT NULL,
	"total" integer NOT NULL,
	"position" integer NOT NULL,
	"coding" integer NOT NULL,
	"base64" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inbound_parts_key" PRIMARY KEY("number_id","remote","reference","total","position")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"number_id" uuid NOT NULL,
	"contact_id" uuid,
	"remote" text NOT NULL,
	"direction" text NOT NULL,
	"body" text NOT NULL,
	"segments" integer NOT NULL,
	"state" text NOT NULL,
	"error" text,
	"member_id" uuid,
	"key" text,
	"claimed_by" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"carrier_ids" text[] NOT NULL,
	"remote" text,
	"failure" text,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_parts" (
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"carrier_id" text NOT NULL,
	"remote" text NOT NULL,
	"delivered" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sent_parts_message_id_position_pk" PRIMARY KEY("message_id","position")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"workspace_id" uuid NOT NULL,
	"number_id" uuid NOT NULL,
	"remote" text NOT NULL,
	"last_message_id" uuid NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"unread" integer NOT NULL,
	"opted_out" boolean DEFAULT false NOT NULL,
	CONSTRAINT "threads_number_id_remote_pk" PRIMARY KEY("number_id","remote")
);
--> statement-breakpoint
CREATE TABLE "numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"e164" text NOT NULL,
	"country" text NOT NULL,
	"type" text NOT NULL,
	"voice" boolean NOT NULL,
	"sms" boolean NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"assignees" uuid[] NOT NULL,
	"ring_strategy" text DEFAULT 'simultaneous' NOT NULL,
	"forward_mode" text DEFAULT 'app_then_phone' NOT NULL,
	"hours" jsonb,
	"recording" boolean DEFAULT false NOT NULL,
	"greeting_id" uuid,
	"monthly_cost" text NOT NULL,
	"provider_id" text NOT NULL,
	"state" text NOT NULL,
	"error" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_stats" (
	"workspace_id" uuid NOT NULL,
	"date" date NOT NULL,
	"subject_id" uuid NOT NULL,
	"calls" integer NOT NULL,
	"answered" integer NOT NULL,
	"missed" integer NOT NULL,
	"talk_sec" integer NOT NULL,
	"rating_sum" integer NOT NULL,
	"rating_count" integer NOT NULL,
	CONSTRAINT "daily_stats_workspace_id_date_subject_id_pk" PRIMARY KEY("workspace_id","date","subject_id")
);
--> statement-breakpoint
CREATE TABLE "stat_zones" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_members" ADD CONSTRAINT "call_members_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dialled_minutes" ADD CONSTRAINT "dialled_minutes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_parts" ADD CONSTRAINT "inbound_parts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_parts" ADD CONSTRAINT "sent_parts_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "numbers" ADD CONSTRAINT "numbers_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_stats" ADD CONSTRAINT "daily_stats_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stat_zones" ADD CONSTRAINT "stat_zones_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_account" ON "devices" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "links_subject" ON "links" USING btree ("subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_email" ON "members" USING btree ("workspace_id","email") WHERE "members"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "call_members_by_member" ON "call_members" USING btree ("member_id","party","kind","started_at","call_id");--> statement-breakpoint
CREATE INDEX "calls_by_workspace" ON "calls" USING btree ("workspace_id","kind","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_by_number" ON "calls" USING btree ("number_id","kind","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_by_remote" ON "calls" USING btree ("remote","workspace_id","kind");--> statement-breakpoint
CREATE INDEX "calls_by_contact" ON "calls" USING btree ("contact_id","started_at","id") WHERE "calls"."contact_id" is not null;--> statement-breakpoint
CREATE INDEX "calls_unheard" ON "calls" USING btree ("number_id","started_at") WHERE "calls"."state" = 'voicemail' and "calls"."voicemail_heard_by" is null;--> statement-breakpoint
CREATE INDEX "contacts_by_name" ON "contacts" USING btree ("workspace_id","sort_name" collate "C","id");--> statement-breakpoint
CREATE INDEX "contacts_by_text" ON "contacts" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "contacts_by_phone" ON "contacts" USING gin ("phones") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "notes_by_contact" ON "notes" USING btree ("contact_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_by_call" ON "notes" USING btree ("call_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notes_once" ON "notes" USING btree ("author_id","key");--> statement-breakpoint
CREATE INDEX "integrations_workspace" ON "integrations" USING btree ("workspace_id");--> statement-breakpoint
CREATE UNIQUE INDEX "integrations_one_link" ON "integrations" USING btree ("workspace_id","connector_id");--> statement-breakpoint
CREATE INDEX "messages_by_time" ON "messages" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_thread" ON "messages" USING btree ("number_id","remote","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_number" ON "messages" USING btree ("number_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_remote" ON "messages" USING btree ("workspace_id","remote");--> statement-breakpoint
CREATE INDEX "messages_by_contact" ON "messages" USING btree ("contact_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_queued" ON "messages" USING btree ("created_at") WHERE "messages"."state" = 'queued';--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("member_id","key");--> statement-breakpoint
CREATE INDEX "receipts_by_carrier_id" ON "receipts" USING gin ("carrier_ids");--> statement-breakpoint
CREATE INDEX "sent_parts_by_carrier_id" ON "sent_parts" USING btree ("carrier_id");--> statement-breakpoint
CREATE INDEX "sent_parts_by_time" ON "sent_parts" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "threads_by_time" ON "threads" USING btree ("workspace_id","last_at","last_message_id");--> statement-breakpoint
CREATE INDEX "threads_unread" ON "threads" USING btree ("workspace_id") WHERE "threads"."unread" > 0;--> statement-breakpoint
CREATE INDEX "threads_opted_out" ON "threads" USING btree ("workspace_id","remote") WHERE "threads"."opted_out";--> statement-breakpoint
CREATE UNIQUE INDEX "numbers_one_owner" ON "numbers" USING btree ("e164") WHERE "numbers"."state" <> 'released';--> statement-breakpoint
CREATE INDEX "numbers_workspace" ON "numbers" USING btree ("workspace_id");