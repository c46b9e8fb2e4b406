CREATE TYPE "public"."coat" AS ENUM('cocoa', 'ember', 'marigold', 'jade', 'cobalt', 'snow', 'blush', 'mint', 'lilac');--> statement-breakpoint
CREATE TYPE "public"."item_code" AS ENUM('flower-daisy', 'flower-poppy', 'flower-sunflower', 'satchel-canvas', 'satchel-leather', 'satchel-post', 'weather-rain', 'weather-snow', 'weather-leaves');--> statement-breakpoint
CREATE TYPE "public"."item_kind" AS ENUM('flower', 'satchel', 'weather');--> statement-breakpoint
CREATE TYPE "public"."units" AS ENUM('km', 'mi');--> statement-breakpoint
CREATE TYPE "public"."run_mode" AS ENUM('outdoor', 'indoor');--> statement-breakpoint
CREATE TYPE "public"."run_source" AS ENUM('phone', 'watch', 'import');--> statement-breakpoint
CREATE TABLE "owned_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"item_code" "item_code" NOT NULL,
	"kind" "item_kind" NOT NULL,
	"equipped" boolean NOT NULL,
	"price_paid" integer NOT NULL,
	"bought_at" timestamp with time zone NOT NULL,
	CONSTRAINT "owned_items_once_a_pet" UNIQUE("user_id","pet_id","item_code"),
	CONSTRAINT "owned_items_price" CHECK ("owned_items"."price_paid" >= 0)
);
--> statement-breakpoint
CREATE TABLE "pet_activations" (
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pet_activations_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pet_id" uuid NOT NULL,
	"activated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pet_activations_user_id_position_pk" PRIMARY KEY("user_id","position")
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pets_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"coat" "coat" NOT NULL,
	"form" smallint DEFAULT 1 NOT NULL,
	"adopted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pets_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "pets_name" CHECK ("pets"."name" <> ''),
	CONSTRAINT "pets_form" CHECK ("pets"."form" between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"created_at" timestamp with time zone NOT NULL,
	"units" "units" DEFAULT 'km' NOT NULL,
	"health_import" boolean DEFAULT false NOT NULL,
	"stride_meters" double precision NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "users_identity" UNIQUE("issuer","subject"),
	CONSTRAINT "users_stride" CHECK ("users"."stride_meters" between 0.3 and 2)
);
--> statement-breakpoint
CREATE TABLE "deleted_runs" (
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	CONSTRAINT "deleted_runs_user_id_run_id_pk" PRIMARY KEY("user_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"source" "run_source" NOT NULL,
	"mode" "run_mode" NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"active_seconds" integer NOT NULL,
	"meters" integer NOT NULL,
	"pet_id" uuid,
	"steps" integer,
	"stride_meters" double precision,
	"avg_heart_rate" smallint,
	"source_name" text,
	"external_id" text,
	"ride_meters" integer,
	"route" "bytea",
	CONSTRAINT "recordings_user_id_run_id_source_pk" PRIMARY KEY("user_id","run_id","source"),
	CONSTRAINT "recordings_window" CHECK ("recordings"."ended_at" >= "recordings"."started_at"),
	CONSTRAINT "recordings_active_seconds" CHECK ("recordings"."active_seconds" >= 0),
	CONSTRAINT "recordings_meters" CHECK ("recordings"."meters" >= 0),
	CONSTRAINT "recordings_steps" CHECK ("recordings"."steps" >= 0),
	CONSTRAINT "recordings_stride" CHECK ("recordings"."stride_meters" between 0.3 and 2),
	CONSTRAINT "recordings_indoor_route" CHECK ("recordings"."mode" = 'outdoor' or "recordings"."route" is null)
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "runs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"facts" json NOT NULL,
	"digest" json NOT NULL,
	"trimmed_to" timestamp with time zone,
	CONSTRAINT "runs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "runs_facts_id" CHECK ("runs"."facts" ->> 'id' = "runs"."id"::text)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_token_hash" text,
	"refreshed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previous_token" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"app_code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"app_code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "owned_items" ADD CONSTRAINT "owned_items_user_id_pet_id_pets_user_id_id_fk" FOREIGN KEY ("user_id","pet_id") REFERENCES "public"."pets"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pet_activations" ADD CONSTRAINT "pet_activations_user_id_pet_id_pets_user_id_id_fk" FOREIGN KEY ("user_id","pet_id") REFERENCES "public"."pets"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_runs" ADD CONSTRAINT "deleted_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_run_id_runs_user_id_id_fk" FOREIGN KEY ("user_id","run_id") REFERENCES "public"."runs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_pet_id_pets_user_id_id_fk" FOREIGN KEY ("user_id","pet_id") REFERENCES "public"."pets"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "owned_items_one_equipped_of_a_kind" ON "owned_items" USING btree ("user_id","pet_id","kind") WHERE "owned_items"."equipped";--> statement-breakpoint
CREATE UNIQUE INDEX "recordings_imported_once" ON "recordings" USING btree ("user_id","external_id") WHERE "recordings"."source" = 'import';--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_last_refresh" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_by_expiry" ON "sign_in_attempts" USING btree ("expires_at");