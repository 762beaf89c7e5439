.PHONY: start test format lint types generate bench ci

start test format lint types generate bench:
	npm run $@

ci:
	.ci/run
