package apitest

var safetyFormSamples = []Sample{}
