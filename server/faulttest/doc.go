// Package faulttest runs the production executable through crashes, outages and a restore. Each
// test starts its own PostgreSQL, Redis and servers. The build tag "faults" keeps them out of npm test.
package faulttest
