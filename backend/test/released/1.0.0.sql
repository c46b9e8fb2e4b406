SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TYPE public.coat AS ENUM (
    'cocoa',
    'ember',
    'marigold',
    'jade',
    'cobalt',
    'snow',
    'blush',
    'mint',
    'lilac'
);
CREATE TYPE public.item_code AS ENUM (
    'flower-daisy',
    'flower-poppy',
    'flower-sunflower',
    'satchel-canvas',
    'satchel-leather',
    'satchel-post',
    'weather-rain',
    'weather-snow',
    'weather-leaves'
);
CREATE TYPE public.item_kind AS ENUM (
    'flower',
    'satchel',
    'weather'
);
CREATE TYPE public.run_mode AS ENUM (
    'outdoor',
    'indoor'
);
CREATE TYPE public.run_source AS ENUM (
    'phone',
    'watch',
    'import'
);
CREATE TYPE public.units AS ENUM (
    'km',
    'mi'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.deleted_runs (
    user_id uuid NOT NULL,
    run_id uuid NOT NULL
);
CREATE TABLE public.owned_items (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    pet_id uuid NOT NULL,
    item_code public.item_code NOT NULL,
    kind public.item_kind NOT NULL,
    equipped boolean NOT NULL,
    price_paid integer NOT NULL,
    bought_at timestamp with time zone NOT NULL,
    CONSTRAINT owned_items_price CHECK ((price_paid >= 0))
);
CREATE TABLE public.pet_activations (
    user_id uuid NOT NULL,
    "position" bigint NOT NULL,
    pet_id uuid NOT NULL,
    activated_at timestamp with time zone NOT NULL
);
ALTER TABLE public.pet_activations ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.pet_activations_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.pets (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    name text NOT NULL,
    coat public.coat NOT NULL,
    form smallint DEFAULT 1 NOT NULL,
    adopted_at timestamp with time zone NOT NULL,
    CONSTRAINT pets_form CHECK (((form >= 1) AND (form <= 3))),
    CONSTRAINT pets_name CHECK ((name <> ''::text))
);
ALTER TABLE public.pets ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.pets_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.recordings (
    user_id uuid NOT NULL,
    run_id uuid NOT NULL,
    source public.run_source NOT NULL,
    mode public.run_mode NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone NOT NULL,
    utc_offset_minutes smallint NOT NULL,
    active_seconds integer NOT NULL,
    meters integer NOT NULL,
    pet_id uuid,
    steps integer,
    stride_meters double precision,
    avg_heart_rate smallint,
    source_name text,
    external_id text,
    ride_meters integer,
    route bytea,
    CONSTRAINT recordings_active_seconds CHECK ((active_seconds >= 0)),
    CONSTRAINT recordings_indoor_route CHECK (((mode = 'outdoor'::public.run_mode) OR (route IS NULL))),
    CONSTRAINT recordings_meters CHECK ((meters >= 0)),
    CONSTRAINT recordings_steps CHECK ((steps >= 0)),
    CONSTRAINT recordings_stride CHECK (((stride_meters >= (0.3)::double precision) AND (stride_meters <= (2)::double precision))),
    CONSTRAINT recordings_window CHECK ((ended_at >= started_at))
);
CREATE TABLE public.runs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    facts json NOT NULL,
    digest json NOT NULL,
    trimmed_to timestamp with time zone,
    CONSTRAINT runs_facts_id CHECK (((facts ->> 'id'::text) = (id)::text))
);
ALTER TABLE public.runs ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.runs_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    previous_token_hash text,
    refreshed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_attempts (
    state_hash text NOT NULL,
    nonce text NOT NULL,
    code_verifier text NOT NULL,
    app_redirect_uri text NOT NULL,
    app_state text NOT NULL,
    app_code_challenge text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    code_hash text NOT NULL,
    user_id uuid NOT NULL,
    app_code_challenge text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    email text,
    created_at timestamp with time zone NOT NULL,
    units public.units DEFAULT 'km'::public.units NOT NULL,
    health_import boolean DEFAULT false NOT NULL,
    stride_meters double precision NOT NULL,
    revision uuid DEFAULT gen_random_uuid() NOT NULL,
    CONSTRAINT users_stride CHECK (((stride_meters >= (0.3)::double precision) AND (stride_meters <= (2)::double precision)))
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'c9e7b480e4516d4d035d00f4710dfc26addbfb55816342686229fb829c1b88b9', 1799362003442);
INSERT INTO public.deleted_runs VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 'c1221287-0c54-453a-89a5-44eb583a8ceb');
INSERT INTO public.owned_items VALUES ('2a0e0bb8-68a5-4ba3-b4af-45d2813522b7', '97113827-fc45-47aa-b991-6d280d34ca5d', '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', 'flower-daisy', 'flower', false, 300, '2027-01-07 23:00:33.162+00');
INSERT INTO public.owned_items VALUES ('ca3c80e7-e8d4-4eae-96c4-e8e5545746fe', '97113827-fc45-47aa-b991-6d280d34ca5d', '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', 'flower-poppy', 'flower', true, 300, '2027-01-07 23:00:33.17+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 1, '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', '2027-01-07 23:00:33.109+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 2, '8e201507-675e-494a-9a5f-955d8f96bb33', '2027-01-07 23:00:33.18+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 3, '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', '2027-01-07 23:00:33.19+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', 1, 'Biscuit', 'cocoa', 3, '2027-01-07 23:00:33.109+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '8e201507-675e-494a-9a5f-955d8f96bb33', 2, 'ぽち 🐕', 'cocoa', 1, '2027-01-07 23:00:33.18+00');
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '3f56cace-2750-4dea-9f04-b64ec8a18209', 'phone', 'outdoor', '2026-06-10 07:00:00+00', '2026-06-11 03:00:00+00', 0, 72000, 200000, '7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e', NULL, NULL, NULL, NULL, NULL, 900, NULL);
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '542d41d6-bad6-4f2a-a128-371c1de4f15b', 'phone', 'outdoor', '2027-01-05 23:00:33.193+00', '2027-01-05 23:02:03.193+00', 540, 90, 356, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '\x01c5c1b16916001886c15fc35b3f9d135ab8869bd8064b0b97908f33bd902dd2660741bc7bfdf1f6fbc96e667633b39bd9cdcc6e667633bb99d9cdcc6e663733bb99d9cdec66663733bb99d9cdec66663733bb99ddccec666637b39b99ddccecdbf79f9f1effcccbafe7af7fbe489224499224499224499224499224499224499224499224499224499224499224499f1fffc9c70f8fbff70e');
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '542d41d6-bad6-4f2a-a128-371c1de4f15b', 'watch', 'outdoor', '2027-01-05 23:00:33.193+00', '2027-01-05 23:02:03.193+00', 0, 90, 342, NULL, NULL, NULL, 150, NULL, NULL, NULL, '\x01d5c1a14d180018854192e6e9cf754244d760935a8244b044f3e7c037610b2c5354f4eef3f5ebfd87ddccec666637b39b99ddccec667633b39b99ddcc6e667633b39bd9cdcc6e667633b39bd9cdcc6e667633bb99d9cdcc6e663733bb99d9ef97b79f0fffccc79fe7a7bfbf244992244992244992244992244992244992244992244992244992244992244992a4c787ffd137');
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 'a8538f46-7c6e-497f-a554-5633518281d2', 'phone', 'indoor', '2027-01-06 23:00:33.251+00', '2027-01-06 23:30:33.251+00', 0, 1800, 5000, NULL, 6410, 0.78, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '769bb4ee-b996-49e1-b415-c9c2cb034f68', 'import', 'outdoor', '2027-01-08 23:00:33.26+00', '2027-01-08 23:30:33.26+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Garmin Connect', '0ecb8be4-39d6-43ac-bdd8-5fe6059b4f5b', NULL, NULL);
INSERT INTO public.recordings VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '929ad88a-de1c-4152-8ede-6861ae248e79', 'import', 'outdoor', '2027-01-08 23:00:33.273+00', '2027-01-08 23:30:33.273+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Strava', '4028a78a-dfa7-4c84-b1ed-9074c422f4fb', NULL, NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '3f56cace-2750-4dea-9f04-b64ec8a18209', 1, '{"source":"phone","mode":"outdoor","startedAt":"2026-06-10T07:00:00.000Z","endedAt":"2026-06-11T03:00:00.000Z","utcOffsetMinutes":0,"activeSeconds":72000,"meters":200000,"petId":"7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e","rideMeters":900,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800,"10k":3600,"half":7595,"marathon":15190},"id":"3f56cace-2750-4dea-9f04-b64ec8a18209","recordedBy":["phone"],"hidden":false}', '["3f56cace-2750-4dea-9f04-b64ec8a18209","7f7eecc4-9cfb-4165-b1e7-a0f3a51d6c2e","phone",["phone"],"outdoor",1781074800000,1781146800000,0,72000,200000,false]', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '542d41d6-bad6-4f2a-a128-371c1de4f15b', 2, '{"source":"phone","mode":"outdoor","startedAt":"2027-01-05T23:00:33.193Z","endedAt":"2027-01-05T23:02:03.193Z","utcOffsetMinutes":540,"activeSeconds":90,"meters":356,"avgHeartRate":150,"hasRoute":true,"bestSeconds":{},"id":"542d41d6-bad6-4f2a-a128-371c1de4f15b","recordedBy":["phone","watch"],"hidden":false,"title":"Tom''s <hill> & back 🏃"}', '["542d41d6-bad6-4f2a-a128-371c1de4f15b",null,"phone",["phone","watch"],"outdoor",1799190033193,1799190123193,540,90,356,false]', '2027-01-05 23:02:03.193+00');
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 'a8538f46-7c6e-497f-a554-5633518281d2', 6, '{"source":"phone","mode":"indoor","startedAt":"2027-01-06T23:00:33.251Z","endedAt":"2027-01-06T23:30:33.251Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"steps":6410,"strideMeters":0.78,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"a8538f46-7c6e-497f-a554-5633518281d2","recordedBy":["phone"],"hidden":false}', '["a8538f46-7c6e-497f-a554-5633518281d2",null,"phone",["phone"],"indoor",1799276433251,1799278233251,0,1800,5000,false]', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '929ad88a-de1c-4152-8ede-6861ae248e79', 8, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T23:00:33.273Z","endedAt":"2027-01-08T23:30:33.273Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Strava","externalId":"4028a78a-dfa7-4c84-b1ed-9074c422f4fb","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"929ad88a-de1c-4152-8ede-6861ae248e79","recordedBy":["import"],"hidden":false}', '["929ad88a-de1c-4152-8ede-6861ae248e79",null,"import",["import"],"outdoor",1799449233273,1799451033273,0,1800,5000,false]', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', '769bb4ee-b996-49e1-b415-c9c2cb034f68', 7, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T23:00:33.260Z","endedAt":"2027-01-08T23:30:33.260Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Garmin Connect","externalId":"0ecb8be4-39d6-43ac-bdd8-5fe6059b4f5b","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"769bb4ee-b996-49e1-b415-c9c2cb034f68","recordedBy":["import"],"hidden":true}', '["769bb4ee-b996-49e1-b415-c9c2cb034f68",null,"import",["import"],"outdoor",1799449233260,1799451033260,0,1800,5000,true]', NULL);
INSERT INTO public.sessions VALUES ('baadd4c8-bfde-4c3a-aaa6-ee14359ab450', '97113827-fc45-47aa-b991-6d280d34ca5d', 'qiCGqtE6X5XPye6NIxM9PbuZrSMmXv-wueMJXUx1NHg', NULL, '2027-01-07 23:00:33.086+00');
INSERT INTO public.users VALUES ('97113827-fc45-47aa-b991-6d280d34ca5d', 'http://local-issuer.invalid', 'sample', 'sample@example.com', '2027-01-07 23:00:33.062+00', 'mi', true, 0.85, 'db89515c-0d20-46df-9496-d2c80fdbc0e3');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.pet_activations_position_seq', 3, true);
SELECT pg_catalog.setval('public.pets_position_seq', 2, true);
SELECT pg_catalog.setval('public.runs_position_seq', 9, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deleted_runs
    ADD CONSTRAINT deleted_runs_user_id_run_id_pk PRIMARY KEY (user_id, run_id);
ALTER TABLE ONLY public.owned_items
    ADD CONSTRAINT owned_items_once_a_pet UNIQUE (user_id, pet_id, item_code);
ALTER TABLE ONLY public.owned_items
    ADD CONSTRAINT owned_items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pet_activations
    ADD CONSTRAINT pet_activations_user_id_position_pk PRIMARY KEY (user_id, "position");
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.recordings
    ADD CONSTRAINT recordings_user_id_run_id_source_pk PRIMARY KEY (user_id, run_id, source);
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_previous_token UNIQUE (previous_token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_refresh_token UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (state_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_identity UNIQUE (issuer, subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE UNIQUE INDEX owned_items_one_equipped_of_a_kind ON public.owned_items USING btree (user_id, pet_id, kind) WHERE equipped;
CREATE UNIQUE INDEX recordings_imported_once ON public.recordings USING btree (user_id, external_id) WHERE (source = 'import'::public.run_source);
CREATE INDEX sessions_by_last_refresh ON public.sessions USING btree (refreshed_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_attempts_by_expiry ON public.sign_in_attempts USING btree (expires_at);
ALTER TABLE ONLY public.deleted_runs
    ADD CONSTRAINT deleted_runs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.owned_items
    ADD CONSTRAINT owned_items_user_id_pet_id_pets_user_id_id_fk FOREIGN KEY (user_id, pet_id) REFERENCES public.pets(user_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pet_activations
    ADD CONSTRAINT pet_activations_user_id_pet_id_pets_user_id_id_fk FOREIGN KEY (user_id, pet_id) REFERENCES public.pets(user_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recordings
    ADD CONSTRAINT recordings_user_id_pet_id_pets_user_id_id_fk FOREIGN KEY (user_id, pet_id) REFERENCES public.pets(user_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recordings
    ADD CONSTRAINT recordings_user_id_run_id_runs_user_id_id_fk FOREIGN KEY (user_id, run_id) REFERENCES public.runs(user_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;