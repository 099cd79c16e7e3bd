# The full image has the compiler that better-sqlite3 needs where it cannot download its binary.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
# npm 12 builds SQLite's driver only if it is allowed to.
RUN mkdir /opt/countersign && echo allow-scripts=better-sqlite3 > /opt/countersign/.npmrc
RUN npm install --prefix /opt/countersign --no-audit --no-fund /tmp/countersign-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/countersign /opt/countersign
ENV PATH=/opt/countersign/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data /backups
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["countersign", "serve"]
