name: fernday

services:
  api:
    build: .
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://fernday@postgres/fernday
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM in .env}
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      # The API publishes no port, so Caddy is the only client on a private address.
      TRUST_PROXY: uniquelocal
      ALLOWED_EMAILS: ${ALLOWED_EMAILS:-}
      LOG_LEVEL: ${LOG_LEVEL:-info}
    volumes:
      - files:/data/files
    logging:
      # Unlike the default driver, this one rotates its files.
      driver: local
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: fernday
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=fernday]
      interval: 5s
      retries: 12

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      PUBLIC_URL: ${PUBLIC_URL}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./infra/Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    depends_on:
      - api

volumes:
  caddy:
  files:
  postgres:
