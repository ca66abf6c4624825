// Import this before firebase-admin, which otherwise looks for Google Cloud's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
