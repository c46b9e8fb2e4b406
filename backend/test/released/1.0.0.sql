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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '399f991b98ebf4142167c0ac754eb4c6cdb4e1f51950e03f18311ae3402641a5', 1799359782231);
INSERT INTO public.deleted_runs VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '1e2c07fd-f318-4db7-893a-1b9cd1796a78');
INSERT INTO public.owned_items VALUES ('e3592764-827c-4b99-9f20-060eb340b91a', '6965cd0a-d2bb-403d-8608-c53b9126faec', '47c7835c-9c7a-4690-bad3-46fd43748700', 'flower-daisy', 'flower', false, 300, '2027-01-07 22:19:47.357+00');
INSERT INTO public.owned_items VALUES ('b3280d3e-fbba-4231-9698-e65e33455915', '6965cd0a-d2bb-403d-8608-c53b9126faec', '47c7835c-9c7a-4690-bad3-46fd43748700', 'flower-poppy', 'flower', true, 300, '2027-01-07 22:19:47.369+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 1, '47c7835c-9c7a-4690-bad3-46fd43748700', '2027-01-07 22:19:47.264+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 2, '48a18efa-3cf7-4a33-a307-cacf59dd1f6f', '2027-01-07 22:19:47.382+00');
INSERT INTO public.pet_activations OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 3, '47c7835c-9c7a-4690-bad3-46fd43748700', '2027-01-07 22:19:47.394+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '47c7835c-9c7a-4690-bad3-46fd43748700', 1, 'Biscuit', 'cocoa', 3, '2027-01-07 22:19:47.264+00');
INSERT INTO public.pets OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '48a18efa-3cf7-4a33-a307-cacf59dd1f6f', 2, 'ぽち 🐕', 'jade', 1, '2027-01-07 22:19:47.382+00');
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 'bac7b931-ae24-49ac-8d3d-11a98245366a', 'phone', 'outdoor', '2026-06-10 07:00:00+00', '2026-06-11 03:00:00+00', 0, 72000, 200000, '47c7835c-9c7a-4690-bad3-46fd43748700', NULL, NULL, NULL, NULL, NULL, 900, NULL);
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '780d8dba-fdf1-45c3-b86d-e8c4cbded1f5', 'phone', 'outdoor', '2027-01-05 22:19:47.398+00', '2027-01-05 22:21:17.398+00', 540, 90, 356, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '\x01c5c1a16d16001886c11fc8ab1fc7840816a963887a24822dbe1c1ec116756d772021dcfdf9f1f2eb93ddccec666637b39b99ddccec667633b39b99ddcc6e667633b39bd9cdcc6e667633b39bd9cdcc6e667633bb99d9cdcc6e663733bb99d9f3f79f9f1fffccb7a7b7d7df5f254992244992244992244992244992244992244992244992244992244992244992a42f8fffe4e387c7df7b07');
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '780d8dba-fdf1-45c3-b86d-e8c4cbded1f5', 'watch', 'outdoor', '2027-01-05 22:19:47.398+00', '2027-01-05 22:21:17.398+00', 0, 90, 342, NULL, NULL, NULL, 150, NULL, NULL, NULL, '\x01d5c1a14d180018854192e6d3cf3121a28bd431041e59c1167f0e5fc116b8962910bdfbf8fdf9fe4397a44bd2255d922e49977449ba245dd225e992744997a44bd225e9922e4997a44bba245d922ee99274497a797d7b7cf836cfbffefdfdf3d3ccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccece9e17ff405');
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '9903090e-95c0-4988-b8c3-56b7d39b1ffc', 'phone', 'indoor', '2027-01-06 22:19:47.499+00', '2027-01-06 22:49:47.499+00', 0, 1800, 5000, NULL, 6410, 0.78, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '1a7d5532-14e0-41d9-99de-d09e21e4c6ea', 'import', 'outdoor', '2027-01-08 22:19:47.51+00', '2027-01-08 22:49:47.51+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Garmin Connect', 'eca0c88e-ac40-4f48-9b00-d0cd972e69a8', NULL, NULL);
INSERT INTO public.recordings VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 'a1a06311-86dd-4e1a-bb5e-d0bbfc161cb6', 'import', 'outdoor', '2027-01-08 22:19:47.524+00', '2027-01-08 22:49:47.524+00', 0, 1800, 5000, NULL, NULL, NULL, NULL, 'Strava', '602ae42a-248b-4d63-ba35-2524857f94c0', NULL, NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 'bac7b931-ae24-49ac-8d3d-11a98245366a', 1, '{"source":"phone","mode":"outdoor","startedAt":"2026-06-10T07:00:00.000Z","endedAt":"2026-06-11T03:00:00.000Z","utcOffsetMinutes":0,"activeSeconds":72000,"meters":200000,"petId":"47c7835c-9c7a-4690-bad3-46fd43748700","rideMeters":900,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800,"10k":3600,"half":7595,"marathon":15190},"id":"bac7b931-ae24-49ac-8d3d-11a98245366a","recordedBy":["phone"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '780d8dba-fdf1-45c3-b86d-e8c4cbded1f5', 2, '{"source":"phone","mode":"outdoor","startedAt":"2027-01-05T22:19:47.398Z","endedAt":"2027-01-05T22:21:17.398Z","utcOffsetMinutes":540,"activeSeconds":90,"meters":356,"avgHeartRate":150,"hasRoute":true,"bestSeconds":{},"id":"780d8dba-fdf1-45c3-b86d-e8c4cbded1f5","recordedBy":["phone","watch"],"hidden":false,"title":"Tom''s <hill> & back 🏃"}', '2027-01-05 22:21:17.398+00');
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '9903090e-95c0-4988-b8c3-56b7d39b1ffc', 6, '{"source":"phone","mode":"indoor","startedAt":"2027-01-06T22:19:47.499Z","endedAt":"2027-01-06T22:49:47.499Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"steps":6410,"strideMeters":0.78,"hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"9903090e-95c0-4988-b8c3-56b7d39b1ffc","recordedBy":["phone"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 'a1a06311-86dd-4e1a-bb5e-d0bbfc161cb6', 8, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T22:19:47.524Z","endedAt":"2027-01-08T22:49:47.524Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Strava","externalId":"602ae42a-248b-4d63-ba35-2524857f94c0","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"a1a06311-86dd-4e1a-bb5e-d0bbfc161cb6","recordedBy":["import"],"hidden":false}', NULL);
INSERT INTO public.runs OVERRIDING SYSTEM VALUE VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', '1a7d5532-14e0-41d9-99de-d09e21e4c6ea', 7, '{"source":"import","mode":"outdoor","startedAt":"2027-01-08T22:19:47.510Z","endedAt":"2027-01-08T22:49:47.510Z","utcOffsetMinutes":0,"activeSeconds":1800,"meters":5000,"sourceName":"Garmin Connect","externalId":"eca0c88e-ac40-4f48-9b00-d0cd972e69a8","hasRoute":false,"bestSeconds":{"1k":360,"5k":1800},"id":"1a7d5532-14e0-41d9-99de-d09e21e4c6ea","recordedBy":["import"],"hidden":true}', NULL);
INSERT INTO public.sessions VALUES ('35ddacfc-2edf-4cdb-a86a-72dc6ebeb74f', '6965cd0a-d2bb-403d-8608-c53b9126faec', '47odtRX-z3uyoK4fGZcSZUJaC0-FKCfFb9yawSRhIDA', NULL, '2027-01-07 22:19:47.242+00');
INSERT INTO public.users VALUES ('6965cd0a-d2bb-403d-8608-c53b9126faec', 'http://local-issuer.invalid', 'sample', 'sample@example.com', '2027-01-07 22:19:47.224+00', 'mi', true, 0.85, '9600370f-bc24-4387-908e-d8be7569ef7a');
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
CREATE INDEX runs_in_stored_order ON public.runs USING btree (user_id, "position");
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