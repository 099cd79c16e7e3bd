# Put PUBLIC_URL, SMTP_URL and MAIL_FROM in .env beside this file, and a proxy with TLS on the host.
services:
  countersign:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 15m
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 4000
      DATA_DIR: /data
      # Calls from the host's proxy arrive from the gateway below.
      TRUST_PROXY: 172.29.40.1
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - data:/data
      - backups:/backups

volumes:
  data:
  backups:

networks:
  default:
    ipam:
      config:
        - subnet: 172.29.40.0/24
          gateway: 172.29.40.1
