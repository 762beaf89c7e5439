packages:
    - "apps/*"
    - "libs/*"

overrides:
    "sax@>=0.6.0": "^1.4.1"

# No dependency needs its install script, and our own `prepare`, which builds the package, itself runs an install.
ignoreScripts: true

# Both peers are optional and unused here: tsdown's declaration output and the ajv form resolver.
peerDependencyRules:
    allowedVersions:
        typescript: "7"
        ajv-formats: "3"
