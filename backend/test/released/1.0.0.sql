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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'ac4b11e3985f4c95fa27b1b4a2ef8c850063e92a387600ead1530d26906d6e88', 1799359782231);
INSERT INTO public.deleted_runs VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '7ff3a552-1084-48c8-b639-9596d5b7fdb1');
INSERT INTO public.owned_items VALUES ('ff7adc8f-7b1f-413f-87fa-f859b78c1c08', 'c8423c3e-cab4-468c-a534-06a2d79c0038', '5b56d5ac-b469-47c9-9142-26de7dbeb193', 'flower-daisy', 'flower', false, 300, '2027-01-07 22:30:17.973+00');
INSERT INTO public.owned_items VALUES ('21be5f17-61d6-45ac-941b-f31057fbe22c', 'c8423c3e-cab4-468c-a534-06a2d79c0038', '5b56d5ac-b469-47c9-9142-26de7dbeb193', 'flower-poppy', 'flower', true, 300, '2027-01-07 22:30:18.061+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 1, '5b56d5ac-b469-47c9-9142-26de7dbeb193', '2027-01-07 22:30:17.695+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 2, '6da8613e-9671-45a9-8036-b20a69d57a23', '2027-01-07 22:30:18.101+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 3, '5b56d5ac-b469-47c9-9142-26de7dbeb193', '2027-01-07 22:30:18.132+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '5b56d5ac-b469-47c9-9142-26de7dbeb193', 1, 'Biscuit', 'cocoa', 3, '2027-01-07 22:30:17.695+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '6da8613e-9671-45a9-8036-b20a69d57a23', 2, 'ぽち 🐕', 'cocoa', 1, '2027-01-07 22:30:18.101+00');
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '3d4936f1-2d47-46a3-9ce4-cc3363d6a386', 'phone', 'outdoor', '2026-06-10 07:00:00+00', '2026-06-11 03:00:00+00', 0, 72000, 200000, '5b56d5ac-b469-47c9-9142-26de7dbeb193', NULL, NULL, NULL, NULL, NULL, 900, NULL);
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '3f478c4a-cfb5-42af-915b-beb2205c0255', 'phone', 'outdoor', '2027-01-05 22:30:18.162+00', '2027-01-05 22:31:48.162+00', 540, 90, 356, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '\x01c5c1a16d16001886c11fc8ab1fc7840806e920f84a044b902f874720ba4365bb0309e1eecff7d75f9fec66663733bb99ddccec666637b39b99ddccec667633b39b99ddcc6e667633b39b99ddcc6e667633b39bd9cdcc6e667633bb99d9cdccbe3dfff8fcf8675e9e7ebefdfe2a4992244992244992244992244992244992244992244992244992244992244992247d79fc271f3f3cfede3b');
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '3f478c4a-cfb5-42af-915b-beb2205c0255', 'watch', 'outdoor', '2027-01-05 22:30:18.162+00', '2027-01-05 22:31:48.162+00', 0, 90, 342, NULL, NULL, NULL, 150, NULL, NULL, NULL, '\x01d5c1a14d180018854192e6d3cf3121a28374103c12d125c89fc35720d8a1b24c81e8ddc7ebdff71fba245d922ee9927449baa44bd225e9922e4997a44bba245d922e49977449ba245dd225e992744997a44bd2f3cbefc7876ff3f9ebeddf9f9f6666666666666666666666666666666666666666666666666666666666666666666666666666666666666666664f0fffa32f');
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 'a6fc14a6-3b1b-435c-a931-25e27d45005d', 'phone', 'indoor', '2027-01-06 22:30:18.438+00', '2027-01-06 23:00:18.438+00', 0, 1800, 5000, NULL, 6410, 0.78, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '5ff2cb9e-601e-4539-b792-0b2127948124', 'import', 'outdoor', '2027-01-08 22:30:18.471+00', '2027-01-08 23:00:18.471+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Garmin Connect', '7f01cfad-c1fe-4235-8266-9cb8d760276f', NULL, NULL);
INSERT INTO public.recordings VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '362d4223-6d5b-4b8c-ad70-306f85efa377', 'import', 'outdoor', '2027-01-08 22:30:18.508+00', '2027-01-08 23:00:18.508+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Strava', 'd25186b8-c7ea-49d6-98f1-422dcd2e366e', NULL, NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '3d4936f1-2d47-46a3-9ce4-cc3363d6a386', 1, '{"source":"phone","mode":"outdoor","startedAt":"2026-06-10T07:00:00.000Z","endedAt":"2026-06-11T03:00:00.000Z","utcOffsetMinutes":0,"activeSeconds":72000,"meters":200000,"petId":"5b56d5ac-b469-47c9-9142-26de7dbeb193","rideMeters":900,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800,"10k":3600,"half":7595,"marathon":15190},"id":"3d4936f1-2d47-46a3-9ce4-cc3363d6a386","recordedBy":["phone"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '3f478c4a-cfb5-42af-915b-beb2205c0255', 2, '{"source":"phone","mode":"outdoor","startedAt":"2027-01-05T22:30:18.162Z","endedAt":"2027-01-05T22:31:48.162Z","utcOffsetMinutes":540,"activeSeconds":90,"meters":356,"avgHeartRate":150,"hasRoute":true,"bestSeconds":{},"id":"3f478c4a-cfb5-42af-915b-beb2205c0255","recordedBy":["phone","watch"],"hidden":false,"title":"Tom''s <hill> & back 🏃"}', '2027-01-05 22:31:48.162+00');
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 'a6fc14a6-3b1b-435c-a931-25e27d45005d', 6, '{"source":"phone","mode":"indoor","startedAt":"2027-01-06T22:30:18.438Z","endedAt":"2027-01-06T23:00:18.438Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"steps":6410,"strideMeters":0.78,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"a6fc14a6-3b1b-435c-a931-25e27d45005d","recordedBy":["phone"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '362d4223-6d5b-4b8c-ad70-306f85efa377', 8, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T22:30:18.508Z","endedAt":"2027-01-08T23:00:18.508Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Strava","externalId":"d25186b8-c7ea-49d6-98f1-422dcd2e366e","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"362d4223-6d5b-4b8c-ad70-306f85efa377","recordedBy":["import"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', '5ff2cb9e-601e-4539-b792-0b2127948124', 7, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T22:30:18.471Z","endedAt":"2027-01-08T23:00:18.471Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Garmin Connect","externalId":"7f01cfad-c1fe-4235-8266-9cb8d760276f","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"5ff2cb9e-601e-4539-b792-0b2127948124","recordedBy":["import"],"hidden":true}', NULL);
INSERT INTO public.sessions VALUES ('57cb6e48-a201-46ce-8abf-333f4cbe4d9a', 'c8423c3e-cab4-468c-a534-06a2d79c0038', 'klfT_R_8QV9j6vxkGSYSJMOMYVIWZLfSkGZTJsrxzuo', NULL, '2027-01-07 22:30:17.622+00');
INSERT INTO public.users VALUES ('c8423c3e-cab4-468c-a534-06a2d79c0038', 'http://local-issuer.invalid', 'sample', 'sample@example.com', '2027-01-07 22:30:17.537+00', 'mi', true, 0.85, '052c8c7d-c85c-4d18-b852-72739c56655b');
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