// Package apitest tests the whole server through HTTP and Socket.IO, with an empty PostgreSQL
// database per test. The support_*_test.go files hold the harness, which also checks every
// response and event against the contract.
package apitest
